import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/primitives';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface SwipeToRemoveProps {
  isEnabled: boolean;
  onRemove: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 96;

export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // The row stays mounted when the edit is refused.
    swipeableRef.current?.close();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      // Leaves swipes to the right to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash2} color="errorText" />
        </View>
      )}
      onSwipeableWillOpen={handleOpen}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.errorContainer },
  content: { backgroundColor: colors.surface },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));

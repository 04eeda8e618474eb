import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAttachment } from '../../../../test/buildInventory';
import { CREATE_MODEL } from '../../../../test/createTestDevice';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';

const PHOTOS = [buildAttachment({ id: 'cockpit' }), buildAttachment({ id: 'wing' })];
const SWIPE_LEFT = [{ translationX: 0 }, { translationX: -10 }, { translationX: -600 }];

async function openViewer() {
  await renderScreen('Model', {
    params: { modelId: 'spitfire' },
    edits: [CREATE_MODEL, { type: 'saveAttachments', attachments: PHOTOS }],
  });
  await pressControl('Files', 'tab');
  await pressControl('cockpit.jpg');
}

async function fireGesture(testId: string, events = []) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('PhotoViewer', () => {
  it('shows the next photo after a swipe', async () => {
    await openViewer();

    await fireGesture('photoPan', SWIPE_LEFT);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('zooms in after a double tap', async () => {
    await openViewer();

    await fireGesture('photoDoubleTap');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  it('stays on a photo that is dragged after a pinch', async () => {
    await openViewer();
    await fireGesture('photoPinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    await fireGesture('photoPan', SWIPE_LEFT);

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

import { useAppNavigation, type AppParamList } from '../../routes/appRoutes';
import { useEditGuard } from '../account/useEditGuard';

/** The returned function opens the Paywall instead when the entitlement has expired. */
export function useOpenCustomPaintEditor(): (params?: AppParamList['CustomPaintEditor']) => void {
  const navigation = useAppNavigation();
  const guardEdit = useEditGuard();
  return guardEdit((params = {}) => navigation.navigate('CustomPaintEditor', params));
}

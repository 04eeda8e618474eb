import { useAppNavigation } from '../../routes/appRoutes';

/** Returns a function that closes the screens above the tabs and opens a model in the Models tab. */
export function useOpenModelInTab(): (modelId: string) => void {
  const navigation = useAppNavigation();
  return modelId =>
    navigation.popTo('Tabs', {
      screen: 'ModelsTab',
      // initial: false keeps the list beneath the model when the tab has not been opened yet.
      params: { screen: 'Model', params: { modelId }, initial: false },
    });
}

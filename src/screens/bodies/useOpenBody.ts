import { useRootNavigation } from '../routes';

/**
 * Returns a function that opens a body's detail screen. It returns to a screen that is already on
 * the stack, so links between a planet and its moons cannot grow the stack without bound.
 */
export function useOpenBody(): (bodyId: string) => void {
  const navigation = useRootNavigation();
  return bodyId => {
    const { routes, index: topIndex } = navigation.getState();
    const routeIndex = routes.findIndex(
      ({ params }) => params && 'bodyId' in params && params.bodyId === bodyId,
    );
    if (routeIndex === -1) navigation.push('BodyDetail', { bodyId });
    else if (routeIndex < topIndex) navigation.pop(topIndex - routeIndex);
  };
}

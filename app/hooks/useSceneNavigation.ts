import {CommonActions, useNavigation, type NavigationState} from '@react-navigation/native';
import {useMemo} from 'react';

type StackRoute = Pick<NavigationState['routes'][number], 'key' | 'name' | 'params'>;

/** Keeps each scene in the stack at most once, so that Back neither repeats nor skips one. */
interface SceneNavigation {
  /** Returns to the scene's screen if the stack has it, and pushes one otherwise. */
  openScene: (sceneId: string) => void;
  /** Replaces the screens that made the scene with the scene itself. */
  showFinishedScene: (sceneId: string) => void;
  closeScene: (sceneId: string) => void;
}

function isSceneRoute({name, params}: StackRoute, sceneId: string): boolean {
  return name === 'Scene' && params !== undefined && 'sceneId' in params && params.sceneId === sceneId;
}

function endWithScene(routes: StackRoute[], sceneId: string): StackRoute[] {
  const index = routes.findIndex(route => isSceneRoute(route, sceneId));
  return index >= 0 ? routes.slice(0, index + 1) : [...routes, {key: `Scene-${routes.length}-${sceneId}`, name: 'Scene', params: {sceneId}}];
}

export function useSceneNavigation(): SceneNavigation {
  const navigation = useNavigation();
  return useMemo(() => {
    function updateRoutes(getRoutes: (routes: StackRoute[]) => StackRoute[]): void {
      navigation.dispatch(state => {
        const routes = getRoutes(state.routes);
        return CommonActions.reset({...state, routes, index: routes.length - 1});
      });
    }
    const omitJobRoutes = (routes: StackRoute[]) => routes.filter(route => route.name !== 'Progress' && route.name !== 'Recap');
    return {
      openScene: sceneId => updateRoutes(routes => endWithScene(routes, sceneId)),
      showFinishedScene: sceneId => updateRoutes(routes => endWithScene(omitJobRoutes(routes), sceneId)),
      closeScene: sceneId => updateRoutes(routes => routes.filter(route => !isSceneRoute(route, sceneId))),
    };
  }, [navigation]);
}

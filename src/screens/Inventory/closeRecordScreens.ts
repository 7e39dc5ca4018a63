import {type NavigationAction, StackActions} from '@react-navigation/native';
import type {RouteName} from '../../navigation/routeNames';

interface StackNavigation {
  getState(): {routes: readonly {name: string}[]} | undefined;
  dispatch(action: NavigationAction): void;
}

/** Closes the editor of a deleted record, and `detailRoute` if that is the screen below it. */
export function closeRecordScreens(
  navigation: StackNavigation,
  detailRoute: RouteName,
): void {
  const isDetailBelow =
    navigation.getState()?.routes.at(-2)?.name === detailRoute;
  navigation.dispatch(StackActions.pop(isDetailBelow ? 2 : 1));
}

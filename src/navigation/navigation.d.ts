import type { StackRoutes } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {
      Tabs: StackRoutes['Tabs'];
    }
  }
}

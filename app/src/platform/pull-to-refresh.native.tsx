import { RefreshControl } from 'react-native';
import type { PullToRefreshComponent } from './pull-to-refresh.types';

export const PullToRefresh: PullToRefreshComponent = (props) => <RefreshControl {...props} />;

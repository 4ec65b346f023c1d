import type { ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';

/** Goes in a list's `refreshControl`. */
export type PullToRefreshComponent = (props: RefreshControlProps) => ReactNode;

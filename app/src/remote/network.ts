import { useNetworkState } from 'expo-network';

/** A server may be on the local network, so any connection counts, and so does not knowing yet. */
export const useIsOffline = (): boolean => useNetworkState().isConnected === false;

export const hostOf = (serverUrl: string): string => serverUrl.split('/')[2] ?? serverUrl;

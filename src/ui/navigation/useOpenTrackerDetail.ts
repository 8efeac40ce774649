import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootRoutes } from './routes';

export function useOpenTrackerDetail(): (params: RootRoutes['TrackerDetail']) => void {
  const { navigate } = useNavigation();
  // Without `pop`, a detail that is already in the stack is moved to its top, which the native stack does not support.
  return useCallback((params) => navigate('TrackerDetail', params, { pop: true }), [navigate]);
}

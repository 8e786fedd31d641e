import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Services} from '@veduta/app/services/services';

export function useServices(): Services {
  return useRuntime().services;
}

import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';

export const useRequestReset = () => useMutation({ mutationFn: (body: { email: string }) => api.requestReset(body) });

export const useConfirmReset = () =>
  useMutation({ mutationFn: (body: { token: string; password: string }) => api.confirmReset(body) });

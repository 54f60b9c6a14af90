import { useServices } from './useServices';

/** @returns {ReturnType<typeof import('../services/api/apiClient').createApiClient>} */
export function useApi() {
    return useServices().api;
}

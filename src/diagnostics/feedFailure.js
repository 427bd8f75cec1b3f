import { AxiosError, isAxiosError } from 'axios';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** Classifies an error of `fetchResource` as "timeout", "network", "server" or "malformed". */
export function getFeedFailureReason(error) {
  if (!isAxiosError(error)) return 'malformed';
  if (TIMEOUT_CODES.includes(error.code)) return 'timeout';
  return error.response ? 'server' : 'network';
}

import axios from 'axios';

/** An axios instance that resolves for every status code. */
export function createHttpClient(baseURL: string, token?: string) {
  return axios.create({baseURL, proxy: false, validateStatus: null, headers: token ? {authorization: `Bearer ${token}`} : {}});
}

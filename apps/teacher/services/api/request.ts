import type { AxiosRequestConfig } from 'axios';

export type Send = <Reply>(config: AxiosRequestConfig) => Promise<Reply>;

let sendAsCurrentTeacher: Send | undefined;

export function setDefaultSend(send: Send): void {
  sendAsCurrentTeacher = send;
}

/** Every generated function ends here. Work that may outlive a sign-in passes its own `send`. */
export const request = <Reply>(config: AxiosRequestConfig, send?: Send): Promise<Reply> =>
  (send ?? sendAsCurrentTeacher!)<Reply>(config);

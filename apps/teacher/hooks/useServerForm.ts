import { useServerWrite, type Api } from './data/useServer';
import { useForm, type FormOptions } from './useForm';

interface Options<Values, Body> extends FormOptions<Values, Body> {
  write: (client: Api, body: Body) => Promise<unknown>;
  afterPending?: boolean;
}

/** A form whose save needs the server. */
export function useServerForm<Values extends object, Body>({ write, afterPending, ...form }: Options<Values, Body>) {
  const { mutateAsync } = useServerWrite(write, { afterPending });
  return useForm({ ...form, send: mutateAsync });
}

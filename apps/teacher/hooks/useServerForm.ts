import { useServerWrite, type Api } from './data/useServer';
import { useForm, type FormOptions } from './useForm';

interface Options<Values, Body> extends Omit<FormOptions<Values, Body>, 'send'> {
  write: (client: Api, body: Body) => Promise<unknown>;
  onDone: () => void;
  afterPending?: boolean;
}

/** A form whose save needs the server. */
export function useServerForm<Values extends object, Body>({
  write,
  onDone,
  afterPending,
  ...form
}: Options<Values, Body>) {
  const { mutateAsync } = useServerWrite(write, { afterPending });
  return useForm({ ...form, send: (body) => mutateAsync(body).then(() => onDone()) });
}

/** In a browser they last as long as the tab. */
export const deviceNotes = {
  get: (name: string): string | null => sessionStorage.getItem(name),
  set: (name: string, value: string | null): Promise<void> =>
    Promise.resolve(value === null ? sessionStorage.removeItem(name) : sessionStorage.setItem(name, value)),
};

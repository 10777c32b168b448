export type RowMaker = (values: unknown[]) => object;

const KEPT_MAKERS = 500;
const makers = new Map<string, RowMaker>();

/**
 * Turns a row's values into an object with these columns. Both drivers add the fields one by one,
 * which takes over ten times as long as an object literal does, and a download is little else.
 */
export function rowMaker(columns: readonly { name: string }[]): RowMaker {
  const shape = columns.map(({ name }) => name).join('\0');
  let make = makers.get(shape);
  if (!make) {
    if (makers.size >= KEPT_MAKERS) makers.clear();
    // Only the columns' names go into the code, each as a quoted string, and never a value.
    const fields = columns.map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`);
    make = new Function('values', `return { ${fields.join()} }`) as RowMaker;
    makers.set(shape, make);
  }
  return make;
}

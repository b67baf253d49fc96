/**
 * An answer that is JSON text already, sent without being parsed and written again. For hot public
 * reads only: nothing drops an extra field from it, except that the tests' caller fails on one.
 */
export class ReadyJson {
  constructor(readonly text: string) {}
}

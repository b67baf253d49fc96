export { AccountGate } from './AccountGate';
export { openWithAccount, runWithAccount } from './errand';
export { ProofFields } from './ProofFields';
export { ClosedWhileLeaving, unlessLeaving } from './leaving';

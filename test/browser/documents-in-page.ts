export { browserDocuments } from '../../src/platform/browser/documents';
export { documentsContract } from '../contracts/documents';

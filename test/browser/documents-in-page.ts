export { browserDocuments } from '../../src/platform/browser/files/documents';
export { documentsContract } from '../contracts/documents';

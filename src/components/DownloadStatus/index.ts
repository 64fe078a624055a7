export { DownloadStatus } from './DownloadStatus';

export { TimetableNotice } from './BoardNotices';
export { OfflineNotice } from './OfflineNotice';

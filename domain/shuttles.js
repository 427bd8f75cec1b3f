export const SHUTTLE_KINDS = ['campus', 'staff'];

/** The folder in the phone's documents for all that can be fetched again. Backups leave it out. */
export const OFFLINE_FOLDER = 'offline';

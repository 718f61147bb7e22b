import { printAsync } from 'expo-print';

export const openPrintDialog = (html: string): Promise<void> => printAsync({ html });

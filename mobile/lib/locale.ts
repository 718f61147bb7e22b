/** The device's own number formats: how amounts are shown, and how "1,250" is read. */
export const DEVICE_LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

/**
 * The least time from one flash to the next. Bystanders never see the
 * photosensitivity warning, so nothing flashes more than three times a second
 * (WCAG 2.3.1).
 */
export const MIN_FLASH_GAP_MS = 1000 / 3;

/** Theme colour names and the default icon for each kind of message. */
export const TONES = {
  neutral: { background: 'raised', foreground: 'muted', icon: 'information-circle-outline' },
  accent: { background: 'accentSurface', foreground: 'accentText', icon: 'information-circle' },
  success: { background: 'successSurface', foreground: 'success', icon: 'checkmark-circle' },
  warning: { background: 'warningSurface', foreground: 'warning', icon: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger', icon: 'alert-circle' },
  overlay: { background: 'overlay', foreground: 'onFill', icon: 'information-circle' },
};

export const settings = {
  title: 'Settings',
  editName: 'Display name, {{name}}',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  study: { title: 'Goal and level', goal: 'Daily goal' },
  reading: {
    title: 'Reading',
    size: 'Arabic size',
    sizes: { small: 'Small', medium: 'Medium', large: 'Large', huge: 'Huge' },
    showTransliteration: 'Transliteration',
    showTranslation: 'Translation',
  },
  notifications: {
    title: 'Notifications',
    notifyNudges: { label: 'Nudges', detail: 'When someone in a group encourages you' },
    notifyNotices: { label: 'Notices', detail: 'When your place in a group changes' },
    allow: 'Allow notifications',
    allowDetail: 'Your phone will ask you once',
    denied:
      "Notifications are turned off in your phone's settings. Nudges and notices still appear on Home.",
    openSettings: 'Open phone settings',
  },
  leaderboard: {
    title: 'Leaderboard',
    optIn: 'Show me on the leaderboard',
    detail: 'Others see only your display name and XP',
  },
  setAside: {
    title: 'Sessions set aside',
    why: 'The server did not accept these, so they are not counted. They are kept on this phone.',
    session_one: '{{date}}, {{count}} answer',
    session_other: '{{date}}, {{count}} answers',
    resend: 'Send again',
  },
  about: { title: 'About', detail: 'The text, translation and fonts' },
  account: {
    title: 'Account',
    free: 'Unlimited lessons and full Insights history',
    premium: 'Active. Manage it in your app store',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody: 'Your progress stays in your account. You will need a new code to sign in again.',
    signOutUnsent:
      'Some of your progress has not been sent yet. It stays on this phone and is sent when you sign in here again.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'Your progress, mistakes and XP are erased for good, and you leave all your groups. This cannot be undone.',
    deletePremium: 'Deleting does not cancel Premium. Cancel it in your app store.',
    deleteConfirm: 'Delete for good',
  },
  credits: {
    title: 'Credits',
    text: {
      title: 'Quran text',
      body: 'The Uthmani text of the Tanzil Project, unchanged, under the Creative Commons Attribution 3.0 licence.',
    },
    link: 'tanzil.net',
    translation: {
      title: 'Translation',
      body: 'Saheeh International, as published by the Tanzil Project.',
    },
    transliteration: {
      title: 'Transliteration',
      body: 'Generated from the Arabic by rule. It is an aid to reading, and no substitute for a teacher.',
    },
    divisions: {
      title: 'Divisions',
      body: 'Juz and ruku follow the Madani mushaf, from the quran-meta project.',
    },
    fonts: {
      title: 'Fonts and icons',
      body: 'Amiri Quran, Noto Naskh Arabic and Nunito, each by its project authors under the SIL Open Font License 1.1. Ionicons by Ionic, under the MIT licence.',
    },
    notice: "Tanzil's notice",
  },
} as const;

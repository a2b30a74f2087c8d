export const onboarding = {
  step: 'Step {{step}} of {{steps}}',
  finish: 'Start learning',
  level: {
    question: 'Where are you with the Quran?',
    why: 'This sets how hard the exercises are. You can change it later.',
    label: 'Level',
  },
  levels: {
    beginner: { name: 'Beginner', detail: 'I am learning my first surahs' },
    intermediate: { name: 'Intermediate', detail: 'I know some, and am working through a juz' },
    maintaining: {
      name: 'Maintaining',
      detail: 'I have memorised much or all, and want to keep it',
    },
  },
  goal: {
    question: 'How long each day?',
    why: 'Meet your goal to keep your streak. A little every day goes furthest.',
    label: 'Daily goal in minutes',
    unit: 'minutes a day',
    less: '{{count}} minutes less',
    more: '{{count}} minutes more',
    usual: 'Usual goals',
  },
  name: {
    question: 'What should we call you?',
    why: 'Your groups see this name, and so does the leaderboard if you join it.',
    label: 'Display name',
  },
} as const;

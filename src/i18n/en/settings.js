export const settings = {
  title: 'Settings',
  sections: {
    account: 'Account',
    notifications: 'Notifications',
    preferences: 'Preferences',
    data: 'Your data',
    about: 'About',
  },
  editor: 'Tournament editor',
  hoursPerWeek: '{{count}} h a week',
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  contactEmail: 'Contact e-mail',
  changeEmail: {
    title: 'Change e-mail',
    current: 'You sign in with this address',
    newEmail: 'New e-mail',
    hint: 'Nothing changes until you open the link we send.',
    sent: 'Open the link we sent to {{email}}, then sign in again with that address. If no link arrives, the address may already have an account.',
  },
  password: {
    change: 'Change password',
    add: 'Add a password',
    hint: 'With a link sent to your e-mail',
    message:
      'We’ll send a link to {{email}}. Once you’ve chosen the password, you’ll sign in again on each phone.',
    sent: 'Link sent. Check your inbox.',
  },
  language: 'Language',
  languages: { system: 'Same as the phone', en: 'English', pl: 'Polski' },
  ai: {
    title: 'AI coach',
    on: 'Your training data is used for replies, plans and pep talks',
    off: 'Off. Nothing is sent to the AI service',
  },
  sync: {
    synced: 'Everything is synced',
    pending_one: '{{count}} change waiting to sync',
    pending_other: '{{count}} changes waiting to sync',
    failed: 'Can’t sync just now',
    lastSynced: 'Last checked: {{day}}, {{time}}',
    offlineHint: 'Syncing resumes when you’re back online',
    retryHint: 'Your training is safe here, and we’ll keep trying',
    now: 'Sync now',
  },
  export: { title: 'Export my data', hint: 'Everything, in one JSON file' },
  version: 'Baulkline {{version}}',
  signOut: 'Sign out',
  signOutWarning: {
    title: 'Sign out and lose unsaved work?',
    pending_one: '{{count}} change hasn’t synced yet.',
    pending_other: '{{count}} changes haven’t synced yet.',
    drafts: 'You have an unsaved draft or an unsent message.',
    consequence: 'Signing out erases this from the phone for good.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    message: 'Erased from our servers and from this phone:',
    items: {
      account: 'Your profile and sign-in',
      training: 'Plans, drills and logged sessions',
      coach: 'Conversations with the coach',
      other: 'Saved tournaments, check-ins and breathing runs',
    },
    editorNote:
      'Tournaments you listed stay in Baulkline with no editor, and nobody can change them. First withdraw any that shouldn’t stay.',
    offline: 'You need a connection to delete your account.',
    start: 'Delete my account',
    confirm: 'Delete for good',
    inProgress: 'Deleting your account…',
    interrupted:
      'The deletion didn’t finish. Some data may be gone already. Check your connection and try again to complete it.',
    done: 'Your account has been deleted.',
  },
  privacy: {
    title: 'Privacy notice',
    summary: 'Baulkline has no adverts and no tracking. Other players can’t see your training.',
    sections: {
      stored: {
        title: 'What we store',
        text: 'Your e-mail address, name, level, town, country and weekly table time; your plans, drills, sessions, check-ins, breathing runs, saved tournaments and checklists; your conversations with the coach, a count of your AI requests and anything you report; and this phone’s notification token, if you allow reminders.',
      },
      location: {
        title: 'Where it’s kept',
        text: 'With Google Firebase, which runs our sign-in and database, and on this phone so that it works offline. Signing out erases the phone’s copy. Sign-in codes go through our mail provider. To limit abuse, a scrambled form of the e-mail and network address behind a code request is kept for a day or two.',
      },
      ai: {
        title: 'What goes to the AI',
        text: 'Nothing, until you agree. Then your questions, level, training results, plan, check-ins and saved tournament details are sent to an AI service to write replies, plans and pep talks. The name and e-mail address on your account are not. You can turn this off in Settings at any time.',
      },
      phone: {
        title: 'Your phone',
        text: 'Baulkline doesn’t use your location, contacts, camera or microphone. It uses your calendar and notifications only for tournaments, and only if you allow it.',
      },
      control: {
        title: 'You’re in control',
        text: 'We keep your data until you delete it. In Settings you can correct your profile, export everything or delete your account. Tournaments published by editors are public, and stay listed without an editor when that account is deleted.',
      },
    },
  },
  credits: {
    title: 'Credits',
    sections: {
      content: {
        title: 'Drills and translation',
        text: 'The drills, their diagrams and the Polish text were written by an AI model. They haven’t been reviewed by a qualified coach or translator.',
      },
      towns: {
        title: 'Towns',
        text: 'Town names and positions come from GeoNames (geonames.org), under the CC BY 4.0 licence (creativecommons.org/licenses/by/4.0). We shortened the list, restored Polish spellings and rounded the positions.',
      },
      fonts: {
        title: 'Fonts',
        text: 'Inter by the Inter Project Authors, Rajdhani by Indian Type Foundry and Cinzel by the Cinzel Project Authors, under the SIL Open Font License 1.1.',
      },
      icons: { title: 'Icons', text: 'Lucide (lucide.dev), under the ISC licence.' },
    },
  },
};

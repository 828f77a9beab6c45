interface LegalPage {
  title: string;
  sections: Record<string, string>;
}

export const legalCopy: Record<'terms' | 'privacy', LegalPage> = {
  terms: {
    title: 'Terms',
    sections: {
      Subscription:
        'Daykeep needs a monthly or yearly subscription, which includes every feature. Your first begins with a 7-day free trial, then is billed at the price shown and renews until you cancel.',
      Cancelling:
        'Cancel in Settings, under Manage subscription. The plan runs to the end of its period. Your data is then kept, and the days of a challenge go on counting. Deleting your account does not cancel a store subscription.',
      'Your health':
        'Daykeep is a tracker, and gives no medical advice. These challenges are demanding, and the water targets do not suit everyone. Ask a doctor if you are unsure, and stop if you feel unwell.',
      'The score':
        'The Transformation Score estimates how much your outline has changed since Day 1. It does not measure fat, muscle or health, and clothes, pose and light all affect it.',
      'Your photos':
        'They remain yours, and are used only to show your history and work out your scores. Take photos of yourself only.',
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      'On this phone':
        'Your attempts, notes, settings and photos are stored on this phone. The check for a face runs here too. Photos stay out of the gallery, and nothing goes into the phone’s backups.',
      'In your account':
        'Our server holds your e-mail address, an identifier, your time zone, your settings and answers, and every attempt: its days, ticks, amounts, notes, targets and scores. Signing in gives them back, to you alone.',
      'Your photos':
        'A photo is sent only to be scored: Day 1 at once, and then every fifth day. The server keeps it, with the outline measured from it, until you delete it, and gives it back when you sign in on a new phone. No other photo leaves the phone that took it. None is ever compared with anyone else’s, or retouched.',
      Diagnostics:
        'Where crash reports are switched on, Sentry receives errors, failed calls, a count of sessions and the kind of device. It receives no photo, note, e-mail address or sign-in token. On phones the face check uses Google’s ML Kit, which sends Google usage figures and an installation identifier, and never an image. There is no advertising and no other tracking.',
      Deleting:
        'Deleting a photo or an attempt removes it from your account and your other phones, once they are online. Only a marker stays, so that it never comes back. Delete account, in Settings, erases everything of yours from the server and from this phone. Another phone keeps its copy until you sign in there and erase it.',
    },
  },
};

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
        'Your attempts, checklists, answers and photos are stored on this phone. The check for a face runs here too. Photos stay out of the gallery and out of backups.',
      'On the server':
        'Your account holds your e-mail address, an identifier, your reminder hour and your time zone. A photo is sent only when a score needs it, and stays there with that score until you delete it. It is never compared with anyone else’s, and never retouched.',
      Diagnostics:
        'Where crash reports are switched on, Sentry receives errors, failed calls, a count of sessions and the kind of device. It receives no photo, e-mail address or sign-in token. There is no advertising and no other tracking.',
      Deleting:
        'Deleting a photo or an attempt also removes the server’s copy, once you are online. Delete account, in Settings, erases everything of yours from the server and from this phone.',
    },
  },
};

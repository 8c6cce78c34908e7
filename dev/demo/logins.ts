export const DEMO_LOGINS = {
  manager: {
    email: 'maya@harbor.example',
    displayName: 'Maya Chen',
    description: 'Manager of 24 machines',
  },
  driver: {
    email: 'diego@harbor.example',
    displayName: 'Diego Alvarez',
    description: 'Driver with stops due today',
  },
  operator: {
    email: 'sam@sidekick.example',
    displayName: 'Sam Okafor',
    description: 'Single operator with 5 machines',
  },
  newManager: {
    email: 'noor@fresh.example',
    displayName: 'Noor Haddad',
    description: 'Manager of an empty organization',
  },
};

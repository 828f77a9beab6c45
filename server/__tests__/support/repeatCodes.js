// Preloaded into a server: every sign-in code that it draws is 000042.
require('node:crypto').randomInt = () => 42;

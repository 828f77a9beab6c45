// The first use of Intl loads its data. Here that happens while the app is still being compiled.
new Intl.DateTimeFormat('en-US', { hour: 'numeric' }).format();

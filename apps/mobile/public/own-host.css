/* Served under a path, the page finds neither this file nor the app, and so says what it needs. */
#needs-own-host {
  display: none;
}

// As a route's parameter the email would stand in the address, and so in the browser's history.
let typed = "";

export function handOverEmail(email: string): void {
  typed = email;
}

export function handedOverEmail(): string {
  return typed;
}

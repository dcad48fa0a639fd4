const THIS_COMPUTER = ['localhost', '127.0.0.1', '[::1]'];

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function sendMail(smtpUrl: string, publicUrl: string, { to, subject, text }: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const url = new URL(smtpUrl);
  // Anyone on the way can hide a server's offer of STARTTLS, so only a relay here that takes no password may lack it.
  if (url.password || !THIS_COMPUTER.includes(url.hostname)) url.searchParams.set('requireTLS', 'true');
  // Most mail servers send only from the address that signed in.
  const user = decodeURIComponent(url.username);
  const sender = url.searchParams.get('from') ?? (user.includes('@') ? user : undefined);
  await createTransport(url.href).sendMail({
    from: { name: 'Tasmee', address: sender ?? `no-reply@${new URL(publicUrl).hostname}` },
    to: { name: '', address: to },
    subject,
    text,
  });
}

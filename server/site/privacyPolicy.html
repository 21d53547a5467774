<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy policy</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1rem 1.25rem 3rem;
        font:
          1rem/1.55 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      h1 {
        font-size: 1.75rem;
      }
      h2 {
        margin: 2rem 0 0;
        font-size: 1.15rem;
      }
      ul {
        padding-left: 1.25rem;
      }
      li + li {
        margin-top: 0.5rem;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy policy</h1>
      <p>This app and its web service are published by {{publisher}} (“we”).</p>
      <p>
        They are a tool for work. The organisation that gave you your account decides what is
        scanned and why. We store that data for it.
      </p>

      <h2>What is collected</h2>
      <ul>
        <li>
          <b>Your account:</b> your username or e-mail address, your display name and a hash of your
          password. If you sign in with Google, also the id of that Google account. We mail that
          address the codes that you ask for, such as to reset a password.
        </li>
        <li>
          <b>Each scan:</b> what was read, when, how and by whom, its result, and your answers,
          which can include photos and signatures.
        </li>
        <li>
          <b>Databases:</b> the values that your organisation adds or imports. These and the scans
          can hold other people's details, such as the name on a ticket or a badge.
        </li>
        <li>
          <b>Location:</b> where a scan was made, if you allow it. The app never reads your location
          in the background.
        </li>
        <li>
          <b>Your phone:</b> a random id that the app makes, the station name that you give it, when
          it last synced and how many scans were waiting. For each sign-in, we keep which phone it
          is on and the hour of its last use.
        </li>
        <li><b>Billing details:</b> what an administrator enters to order the paid plan.</li>
        <li>
          <b>Error reports:</b> the platform, the app's version, the kind of error and its place in
          our code. They hold nothing that leads to you or to a scan.
        </li>
        <li>
          <b>Network addresses:</b> these appear in our server's request log. A hash of the address
          is kept to limit password guessing.
        </li>
      </ul>
      <p>
        Barcodes and printed text are read on the phone. Only photos that you attach to an answer
        leave it, and the app does not open your photo library. On Android, the motion sensor tells
        the camera which way up the phone is held. Its readings are not stored.
      </p>

      <h2>Who gets it</h2>
      <p>
        Your organisation's administrators see all its scans. They can export them, share a report
        by a link, and have scans checked by or sent to their own servers. Colleagues who scan the
        same code see when and by whom it was last used. Google or your organisation's identity
        provider learns of a sign-in that you make through it.
      </p>
      <p>
        On Android, the camera reads barcodes with Google's ML Kit. It sends Google figures on its
        own use and speed, and no pictures or codes.
      </p>
      <p>The app has no advertising and no tracking, and we do not sell data.</p>

      <h2>How long it is kept</h2>
      <p>
        Data stays until the organisation is deleted. Your own scans also stay on your phone.
        Downloaded databases are wiped from it when you sign out.
      </p>

      <h2>Backups of your phone</h2>
      <p>
        <b>iPhone and iPad:</b> a backup to iCloud or to a computer includes the app's scans,
        answers, photos, signatures and downloaded databases. It leaves out your sign-in, the app's
        settings and its random id. You can leave the app out of iCloud backups in the phone's
        Settings.
      </p>
      <p>
        <b>Android:</b> none of the app's data is backed up, or copied when you move to a new phone.
      </p>

      <h2>Deleting your account</h2>
      <p>
        Open Settings in the app and choose Delete account. Your name and sign-in details are
        removed. Your scans stay with your organisation, without your name. If you are its last
        administrator, the organisation and all its data are deleted. Without the app, ask your
        administrator or us.
      </p>

      <p>
        If you have no account, but your ticket or badge was scanned, the organisation that scanned
        it can erase your details.
      </p>

      <h2>Questions</h2>
      <p>
        To see or correct your data, ask your organisation's administrator. You can reach us at
        {{contact}}.
      </p>
    </main>
  </body>
</html>

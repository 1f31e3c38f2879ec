<div
  style="
    margin: 0 auto;
    max-width: 420px;
    padding: 32px 24px;
    font-family: Helvetica, Arial, sans-serif;
    color: #2c2416;
  "
>
  <p style="margin: 0 0 24px; font-family: Georgia, serif; font-size: 26px; color: #2d5a3d">Legwork</p>
  <p style="margin: 0 0 12px; font-size: 16px">Enter this code in the app to sign in:</p>
  <p
    style="
      margin: 0 0 24px;
      padding: 16px;
      border-radius: 12px;
      background: #f5f0e6;
      font-family: Menlo, Consolas, monospace;
      font-size: 32px;
      letter-spacing: 6px;
      text-align: center;
    "
  >
    {{ .Token }}
  </p>
  <p style="margin: 0; font-size: 14px; line-height: 20px; color: #6b5d4d">
    It works once. If you didn't ask for it, you can ignore this message: nobody gets in without the code.
  </p>
</div>

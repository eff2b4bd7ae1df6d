/* react-native-web's system font stack names "Segoe UI", so Inter is registered under that name. */
@font-face {
  font-family: "Segoe UI";
  font-weight: 100 900;
  src: url("/generated/inter.woff2") format("woff2");
}

* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

.system-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 1000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 32px;
  font: 600 15px "Segoe UI";
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bar i {
  border-radius: 4px;
  background: currentColor;
}

.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9ebea;
  font: 15px/1.5 "Segoe UI";
  color: #111827;
}

.phone-frame iframe {
  width: 390px;
  height: min(844px, 96vh);
  border-radius: 40px;
  background: white;
  box-shadow: 0 12px 48px #00000024;
}

.phone-frame aside {
  display: grid;
  gap: 12px;
  width: 280px;
}

.phone-frame h1,
.phone-frame output {
  font-size: 22px;
  font-weight: 700;
}

/* Tailwind resets this color, which React Native sets with placeholderTextColor. */
input:placeholder-shown,
textarea:placeholder-shown,
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}

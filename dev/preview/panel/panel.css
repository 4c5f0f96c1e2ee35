@import '../fonts.css';

body {
  margin: 0;
  background: #0b0c14;
  color: #f8fafc;
  color-scheme: dark;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}
iframe {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #303750;
  border-radius: 48px;
}
aside,
section {
  display: grid;
  gap: 10px;
}
aside {
  width: 380px;
}
section {
  padding: 16px;
  border-radius: 16px;
  background: #1d2133;
}
section div,
label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
h1,
h2,
p {
  margin: 0;
  font-weight: normal;
}
h1,
output {
  font: 28px Inter-Bold;
}
h2 {
  font: 15px Inter-SemiBold;
}
p {
  color: #9aa8bc;
}
button,
select {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #303750;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}

@import '../preview/fonts.css';

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  font: 14px/1.4 Inter-Medium;
  color: #0f172a;
  background: #cbd5e1;
}

#phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #0f172a;
  border-radius: 54px;
  background: #4f46e5;
  box-shadow: 0 24px 60px #0f172a55;
}

#panel {
  display: grid;
  gap: 8px;
  width: 280px;
  padding: 20px;
  border-radius: 20px;
  background: white;
}

h1 {
  margin: 0;
  font: 20px Inter-ExtraBold;
}

h2 {
  margin: 10px 0 0;
  font: 12px Inter-Bold;
  color: #5b6b82;
  text-transform: uppercase;
}

p {
  margin: 0;
  color: #5b6b82;
}

[role='alert'] {
  color: #be123c;
}

a,
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  font: 14px Inter-Bold;
  color: #4f46e5;
  text-align: left;
  text-decoration: none;
  background: #eef0ff;
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
}

small {
  display: block;
  font: 12px Inter-Medium;
  color: #5b6b82;
}

label {
  display: flex;
  justify-content: space-between;
  accent-color: #4f46e5;
}

/* In a window as narrow as a phone, the app fills it and the panel follows below. */
@media (max-width: 480px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}

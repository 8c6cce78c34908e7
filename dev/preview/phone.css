@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 16px 34px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 15px Inter-SemiBold;
  color: white;
}

.battery {
  width: 20px;
  height: 9px;
  border-radius: 2px;
  outline: 1px solid #fff9;
  outline-offset: 1px;
  background: white;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  color-scheme: light dark;
  background: light-dark(#0f172a, #f1f5f9);
}

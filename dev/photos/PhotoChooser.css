.photo-chooser {
  color-scheme: light dark;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 12px 16px 24px;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--surface);
  color: var(--onSurface);
  font:
    13px/18px PlusJakartaSans-SemiBold,
    sans-serif;
  animation: photo-chooser-enter 200ms ease-out;
}
@keyframes photo-chooser-enter {
  from {
    transform: translateY(100%);
  }
}
.photo-chooser::backdrop {
  background: var(--scrim);
}
.photo-chooser header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.photo-chooser h2 {
  margin: 0;
  font:
    18px/24px PlusJakartaSans-Bold,
    sans-serif;
}
.photo-chooser p {
  margin: 0 0 16px;
  color: var(--onSurfaceVariant);
  font-family: PlusJakartaSans-Regular, sans-serif;
}
.photo-chooser button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.photo-chooser button:active {
  opacity: 0.65;
}
.photo-chooser header button {
  min-height: 44px;
  color: var(--primary);
  font-size: 15px;
}
.photo-chooser .grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  align-items: start;
  gap: 16px 8px;
}
.photo-chooser .tile {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 6px;
  border-radius: 14px;
  object-fit: cover;
}
.photo-chooser .file {
  background: var(--primaryContainer);
  color: var(--primary);
  font-size: 36px;
}

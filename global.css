@import 'tailwindcss';
@import 'uniwind';

@source not "./{assets,benchmarks,docs,e2e,test}";

@theme {
  --radius-tile: 11px;
  --radius-control: 14px;
  --radius-card: 16px;
  --radius-sheet: 24px;
}

/* The same values as THEME_COLORS in constants/palette.ts; a test compares them. */
@layer theme {
  :root {
    @variant light {
      --color-background: #f7f7fb;
      --color-surface: #ffffff;
      --color-surface-raised: #ffffff;
      --color-border: #e4e3ef;
      --color-border-strong: #8e8da4;
      --color-foreground: #0f0e2a;
      --color-foreground-secondary: #55546a;
      --color-foreground-muted: #6c6a80;
      --color-brand: #19235e;
      --color-action: #2067d9;
      --color-action-tint: #e8eefc;
      --color-on-action: #ffffff;
      --color-success: #017d5b;
      --color-success-tint: #e3f5ee;
      --color-warning: #b44c01;
      --color-warning-tint: #fbeae0;
      --color-danger: #ce373a;
      --color-danger-tint: #fef2f2;
    }

    @variant dark {
      --color-background: #0f0e1f;
      --color-surface: #1a192e;
      --color-surface-raised: #26253d;
      --color-border: #302f4a;
      --color-border-strong: #6f6e85;
      --color-foreground: #f2f1fa;
      --color-foreground-secondary: #c0bfd4;
      --color-foreground-muted: #a09fb7;
      --color-brand: #c3ccff;
      --color-action: #74a9ff;
      --color-action-tint: #1c2b4d;
      --color-on-action: #0f0e2a;
      --color-success: #52c79d;
      --color-success-tint: #12352b;
      --color-warning: #f79a66;
      --color-warning-tint: #40251a;
      --color-danger: #ff8a83;
      --color-danger-tint: #431f22;
    }
  }
}

"""The app's light theme."""

from reportlab.lib.colors import HexColor

TEXT = HexColor("#16191F")
MUTED_TEXT = HexColor("#5B6472")
BORDER = HexColor("#E6E9EE")
ACCENT = HexColor("#0B63CE")
ACCENT_TINT = HexColor("#EAF1FB")

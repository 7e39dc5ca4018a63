"""SQL conditions that join Checkout to its open lines, through the partial index on them."""

from sqlalchemy import and_, bindparam
from sqlmodel import col

from kitcall.checkouts.models import Checkout, CheckoutLine, CheckoutState
from kitcall.core.clock import get_now

IS_OPEN_CHECKOUT = col(Checkout.state).in_([CheckoutState.OPEN, CheckoutState.PARTIAL])
# The state follows from the lines. Naming it lets the planner skip the closed checkouts.
IS_OPEN_LINE = and_(
    IS_OPEN_CHECKOUT,
    col(CheckoutLine.workspace_id) == Checkout.workspace_id,
    col(CheckoutLine.checkout_id) == Checkout.id,
    col(CheckoutLine.closed_at).is_(None),
)
IS_OVERDUE_LINE = and_(
    IS_OPEN_LINE,
    col(Checkout.closed_at).is_(None),
    col(Checkout.due_at) < bindparam("now", callable_=get_now),
)

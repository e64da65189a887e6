"""Imports every table, so that `Base.metadata` is complete for Alembic."""

from evenhour.auth.models import AuthSession, SignInCode
from evenhour.database import Base
from evenhour.groups.models import FocusGroup, Membership
from evenhour.leaderboard.models import FocusTotal
from evenhour.partners.models import Partnership
from evenhour.profiles.models import User
from evenhour.shared_plans.models import SharedPlan

__all__ = [
    "AuthSession",
    "Base",
    "FocusGroup",
    "FocusTotal",
    "Membership",
    "Partnership",
    "SharedPlan",
    "SignInCode",
    "User",
]

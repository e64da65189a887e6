from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from evenhour.database import Base

DEFAULT_PUBLIC_NAME = "New member"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    share_focus_totals: Mapped[bool] = mapped_column(default=False)
    partner_code: Mapped[str] = mapped_column(unique=True)

    @hybrid_property
    def public_name(self) -> str:
        """The name that other users see. It is never derived from `email`."""
        return self.display_name or DEFAULT_PUBLIC_NAME

    @public_name.inplace.expression
    @classmethod
    def _build_public_name_expression(cls) -> ColumnElement[str]:
        return func.coalesce(cls.display_name, DEFAULT_PUBLIC_NAME)

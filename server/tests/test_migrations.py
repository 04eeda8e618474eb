from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tinlet.models.base import Base, is_application_object


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        migration_context = MigrationContext.configure(
            connection, opts={"include_name": is_application_object}
        )

        assert compare_metadata(migration_context, Base.metadata) == []

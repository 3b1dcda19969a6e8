use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = include_str!("m20270109_000010_create_streets.sql");
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = "
            ALTER TABLE walks DROP COLUMN street_names;
            DROP TABLE street_matches, street_sections, streets, street_imports;";
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}

use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

/// The temporary tables of `before.sql`, and the CSV files that fill them.
const TABLES: [(&str, &str); 4] = [
    ("base_towns", include_str!("../data/ireland-towns.csv")),
    ("town_removals", include_str!("../data/town-removals.csv")),
    (
        "town_corrections",
        include_str!("../data/town-corrections.csv"),
    ),
    ("town_additions", include_str!("../data/town-additions.csv")),
];

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let connection = manager.get_connection();
        let sql = include_str!("m20270109_000007_revise_towns/before.sql");
        connection.execute_unprepared(sql).await?;
        for (table, text) in TABLES {
            let sql = create_insert_sql(table, text)
                .map_err(|error| DbErr::Migration(error.to_string()))?;
            connection.execute_unprepared(&sql).await?;
        }
        let sql = include_str!("m20270109_000007_revise_towns/after.sql");
        connection.execute_unprepared(sql).await?;
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = concat!(
            include_str!("m20270109_000007_revise_towns/down.sql"),
            include_str!("m20270109_000002_create_community_tables/towns.sql"),
            "INSERT INTO towns (name, county, lat, lng) TABLE saved_towns; DROP TABLE saved_towns",
        );
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}

/// Uses literals instead of parameters, so that PostgreSQL converts each to its column's type.
fn create_insert_sql(table: &'static str, csv_text: &str) -> csv::Result<String> {
    let mut reader = csv::Reader::from_reader(csv_text.as_bytes());
    let mut insert = Query::insert();
    insert
        .into_table(table)
        .columns(reader.headers()?.iter().map(Alias::new));
    for record in reader.records() {
        insert.values_panic(record?.iter().map(Expr::val));
    }
    Ok(insert.to_string(PostgresQueryBuilder))
}

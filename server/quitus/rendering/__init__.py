"""Snapshots, PDFs and emails of documents. Depends on neither Flask nor the database."""

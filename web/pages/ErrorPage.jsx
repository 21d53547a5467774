import { Button } from '@mantine/core';
import { useEffect } from 'react';
import { IoAlertCircleOutline, IoCompassOutline } from 'react-icons/io5';
import { Link, useRouteError } from 'react-router';
import { EmptyState } from '../components/States.jsx';
import { reportConsoleError } from './account/reportConsoleError.js';

export function ErrorPage() {
  const error = useRouteError();
  useEffect(() => {
    reportConsoleError(error);
  }, [error]);

  return (
    <EmptyState
      icon={IoAlertCircleOutline}
      title="This page could not be shown"
      message="Check your connection and load it again. Everything you saved is safe."
      action={<Button onClick={() => window.location.reload()}>Load again</Button>}
    />
  );
}

export function NotFoundPage() {
  return (
    <EmptyState
      icon={IoCompassOutline}
      title="There is no such page"
      message="The link may be old or mistyped."
      action={
        <Button component={Link} to="/">
          Go to the overview
        </Button>
      }
    />
  );
}
